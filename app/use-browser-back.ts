import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { StackRoutes } from '@/lib/routes';

/** A phone's back button and swipe already reach the navigator. */
export function useBrowserBack(_container: NavigationContainerRefWithCurrent<StackRoutes>): void {}
