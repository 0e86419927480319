import { useDeferredValue, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Provider, useStore } from 'react-redux';
import type { WorkView } from '../../lib/work/types';
import { useWorkView } from './steps-slice';

const HIDDEN_STYLE = { display: 'none' } as const;

interface RetainedViewProps extends Omit<ViewProps, 'style'> {
  selectIsVisible: (view: WorkView) => boolean;
}

/**
 * A view that is hidden rather than unmounted, for parts that come and go with each step: mounting them again would
 * take longer than the rest of the scan. While it is hidden, its descendants get no store notifications.
 */
export function RetainedView({ selectIsVisible, children, ...viewProps }: RetainedViewProps) {
  const isVisible = useWorkView(selectIsVisible);
  // False for the first render, so that hidden children do not delay the screen's first frame.
  const isPastFirstRender = useDeferredValue(true, false);
  const store = useStore<{ steps: WorkView }>();
  const gatedStore = useMemo(
    () => ({
      ...store,
      subscribe: (listener: () => void) => store.subscribe(() => selectIsVisible(store.getState().steps) && listener()),
    }),
    [store, selectIsVisible],
  );
  return (
    <Provider store={gatedStore}>
      <View {...viewProps} style={isVisible ? undefined : HIDDEN_STYLE}>
        {(isVisible || isPastFirstRender) && children}
      </View>
    </Provider>
  );
}
