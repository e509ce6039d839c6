import { type ReactElement, type ReactNode, createContext, use, useMemo, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { strings } from '@/lib/strings';
import { type Tone, colors, radius, space } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Heading, Text } from './Text';

export interface DialogText {
  title: string;
  detail?: string;
  /** Without it, the dialog only tells. */
  confirm?: string;
  cancel?: string;
  tone?: Tone;
}

interface Dialogs {
  /** Resolves to whether the learner confirmed. */
  ask: (text: DialogText) => Promise<boolean>;
  /** Withdraws a question that time has settled. */
  withdraw: () => void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('DialogProvider is missing');
  return dialogs;
}

/** The app's own dialog, since React Native's Alert does nothing on the web. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<(DialogText & { resolve: (isConfirmed: boolean) => void }) | null>(null);
  const dialogs = useMemo<Dialogs>(
    () => ({ ask: (text) => new Promise((resolve) => setOpen({ ...text, resolve })), withdraw: () => setOpen(null) }),
    [],
  );
  const close = (isConfirmed: boolean): void => {
    setOpen(null);
    open?.resolve(isConfirmed);
  };
  return (
    <DialogContext value={dialogs}>
      {children}
      {open && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={open.title}
          onRequestClose={() => close(false)}
        >
          <ScrollView style={styles.scrim} contentContainerStyle={styles.center}>
            <Card style={styles.dialog}>
              <Heading size="prompt" centered>
                {open.title}
              </Heading>
              {open.detail && (
                <Text centered size="small" color={colors.secondaryText}>
                  {open.detail}
                </Text>
              )}
              <View style={styles.buttons}>
                <Button
                  tone="neutral"
                  label={open.cancel ?? (open.confirm ? strings.cancel : strings.ok)}
                  onPress={() => close(false)}
                />
                {open.confirm && <Button tone={open.tone} label={open.confirm} onPress={() => close(true)} />}
              </View>
            </Card>
          </ScrollView>
        </Modal>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  center: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 380, padding: space.xl, gap: space.md, borderRadius: radius.xl },
  buttons: { gap: space.sm, marginTop: space.xs },
});
