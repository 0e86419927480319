import type { ConnectionFinding } from '@dockbeam/core/api/company';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { formatQuantity } from '../../lib/format';
import { i18n } from '../../lib/i18n';

export const describeFinding = ({ code, detail }: ConnectionFinding) => ({
  cause: i18n.t(`setup.findings.${code}.cause`, {
    detail: code === 'noOverReceiptCode' ? formatQuantity(detail) : detail,
  }),
  resolution: i18n.t(`setup.findings.${code}.resolution`),
});

export function FindingList({ findings }: { findings: ConnectionFinding[] }) {
  return findings.map(describeFinding).map(({ cause, resolution }) => (
    <View key={cause} role="alert" className="flex-row gap-2 rounded-input bg-error-container p-3">
      <Icon name="alert-circle" size={20} color="on-error-container" />
      <View className="flex-1 gap-1">
        <Text variant="label" tone="bad">
          {cause}
        </Text>
        <Text variant="bodySmall">{resolution}</Text>
      </View>
    </View>
  ));
}
