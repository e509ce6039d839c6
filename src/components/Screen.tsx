import { type ReactElement, type ReactNode, type Ref, createContext, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { strings } from '@/lib/strings';
import { TARGET_SIZE, type Tone, colors, column, row, space, tones } from '@/theme';

import { IconButton } from './Button';
import { Heading } from './Text';

/** Holds the page still while a card is dragged. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(() => undefined);

export function Screen({ children, testID }: { children: ReactNode; testID?: string }): ReactElement {
  return (
    <View style={styles.screen} testID={testID}>
      {children}
    </View>
  );
}

interface HeaderProps {
  title: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function Header({ title, onBack, children }: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="chevron-back" label={strings.back} onPress={onBack} />}
      <Heading level={1} style={styles.title}>
        {title}
      </Heading>
      {children}
    </View>
  );
}

export function Body({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactElement {
  const [isLocked, setIsLocked] = useState(false);
  return (
    <ScrollView
      ref={ref}
      // A browser holds the page by touch-action, and would shift it by hiding the scroll bar.
      scrollEnabled={Platform.OS === 'web' || !isLocked}
      // Lets a keyboard scroll a page that has no control in it.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      <ScrollLockContext value={setIsLocked}>{children}</ScrollLockContext>
    </ScrollView>
  );
}

export function Footer({ children, tone = 'neutral' }: { children: ReactNode; tone?: Tone }): ReactElement {
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: tones[tone].tint },
        tone !== 'neutral' && { borderTopColor: tones[tone].fill },
      ]}
    >
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { ...column, ...row, minHeight: TARGET_SIZE + space.md, paddingVertical: space.xs },
  headerWithBack: { paddingLeft: space.xs, gap: 0 },
  title: { flex: 1 },
  body: { ...column, flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { borderTopWidth: 2, borderTopColor: colors.border, paddingVertical: space.md },
  footerContent: { ...column, gap: space.sm },
});
