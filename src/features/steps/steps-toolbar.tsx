import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundCameraButton } from '../../components/camera-button';
import { SnackbarAnchor } from '../../components/snackbar';
import { shadows } from '../../theme/tokens';
import { ToolbarButton } from './toolbar-button';

const SHADOW_STYLE = { boxShadow: shadows.bar };

interface StepsToolbarProps {
  onProblem: () => void;
  onLines: () => void;
  onFinish: () => void;
}

export function StepsToolbar({ onProblem, onLines, onFinish }: StepsToolbarProps) {
  const { t } = useTranslation();
  return (
    <SnackbarAnchor>
      <View className="bg-surface" style={SHADOW_STYLE}>
        <View className="w-full max-w-column flex-row gap-1 self-center py-1 pl-2 pr-4">
          <ToolbarButton
            icon="alert-circle-outline"
            label={t('steps.problem.title')}
            onPress={onProblem}
            className="flex-auto"
          />
          <ToolbarButton icon="format-list-checks" label={t('steps.lines')} onPress={onLines} className="flex-auto" />
          <ToolbarButton icon="flag-checkered" label={t('steps.finish')} onPress={onFinish} className="flex-auto" />
          <RoundCameraButton />
        </View>
      </View>
    </SnackbarAnchor>
  );
}
