import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackRoutes } from '@/lib/routes';

const STEP = 'in-app';

/**
 * Away from Home, the browser's history holds one extra entry, so that Back goes to the navigator.
 * The address never changes, which lets the site run from any folder.
 */
export function useBrowserBack(container: NavigationContainerRefWithCurrent<StackRoutes>): void {
  useEffect(() => {
    let isDroppingStep = false;
    const matchHistory = (): void => {
      if (isDroppingStep || container.canGoBack() === (history.state === STEP)) return;
      if (container.canGoBack()) return history.pushState(STEP, '');
      isDroppingStep = true;
      history.back();
    };
    const onPop = (): void => {
      if (!isDroppingStep && container.canGoBack()) container.goBack();
      isDroppingStep = false;
      matchHistory();
    };
    history.replaceState(null, '');
    addEventListener('popstate', onPop);
    const stopWatching = container.addListener('state', matchHistory);
    return () => {
      removeEventListener('popstate', onPop);
      stopWatching();
    };
  }, [container]);
}
