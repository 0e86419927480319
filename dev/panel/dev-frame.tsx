import { lazy, Suspense, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_WINDOW_WIDTH = 1_000;

const DevPanel = lazy(() => import('./dev-panel'));

/** On a wide window, draws the app at phone size beside the panel. A narrow window never loads the panel's code. */
export function DevFrame({ children }: { children: ReactNode }) {
  const isWide = useWindowDimensions().width >= MIN_WINDOW_WIDTH;
  // Both layouts have the same element tree, so resizing the window does not remount the app.
  return (
    <View className={isWide ? 'flex-1 flex-row items-center justify-center gap-6 bg-navy p-4' : 'flex-1'}>
      <View
        testID="handheld"
        className={
          isWide
            ? 'h-full max-h-[860px] w-[406px] overflow-hidden rounded-sheet border-8 border-on-surface bg-background'
            : 'flex-1'
        }
      >
        {children}
      </View>
      {isWide && (
        <View className="h-full max-h-[860px] max-w-[900px] flex-1 overflow-hidden rounded-panel bg-background">
          <Suspense>
            <DevPanel />
          </Suspense>
        </View>
      )}
    </View>
  );
}
