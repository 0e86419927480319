import { lazy, Suspense, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Waiting } from '../../src/components/blank-slate';

const MIN_WINDOW_WIDTH = 1_000;
/** A shorter window gives the app its whole height, because screens choose their layout by the window's height. */
const MIN_WINDOW_HEIGHT_FOR_BEZEL = 776;

const PHONE_CLASSES = 'max-h-[860px] flex-1 overflow-hidden bg-background';
const BEZEL_CLASSES = 'my-4 w-[406px] rounded-sheet border-8 border-on-surface';

const DevPanel = lazy(() => import('./dev-panel'));

/** On a wide window, draws the app at phone size beside the panel. A narrow window never loads the panel's code. */
export function DevFrame({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WINDOW_WIDTH;
  const phoneClasses = `${PHONE_CLASSES} ${height >= MIN_WINDOW_HEIGHT_FOR_BEZEL ? BEZEL_CLASSES : 'w-[390px]'}`;
  // Every layout has the same element tree, so resizing the window does not remount the app. On a narrow
  // window the frame adds no boxes, so the app is laid out as in a release.
  return (
    <View className={isWide ? 'flex-1 flex-row justify-center gap-6 bg-navy px-4' : 'contents'}>
      <View className={isWide ? 'justify-center' : 'contents'}>
        <View className={isWide ? phoneClasses : 'contents'}>{children}</View>
      </View>
      {isWide && (
        <View className="max-w-[900px] flex-1 justify-center py-4">
          <View className="max-h-[860px] flex-1 overflow-hidden rounded-panel bg-background">
            <Suspense fallback={<Waiting />}>
              <DevPanel />
            </Suspense>
          </View>
        </View>
      )}
    </View>
  );
}
