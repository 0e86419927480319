import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { List, Switch } from 'react-native-paper';
import { colors, type Hue } from '../theme/tokens';
import { Card } from './card';
import { Icon, IconSquare, type IconName } from './icon';
import { Section } from './section';
import { Text } from './text';

interface RowContent {
  icon: IconName;
  hue?: Hue;
  title: string;
  description?: string;
}

/** A row leads somewhere or holds a switch, never both. */
type OptionRowProps = RowContent & ({ onPress: () => void } | { on: boolean; onToggle: (on: boolean) => void });

const ROW = { minHeight: 56, paddingLeft: 12, paddingRight: 12, paddingVertical: 4 };
const CONTENT = { paddingLeft: 12, paddingRight: 8 };
const CENTRED = { alignItems: 'center' } as const;

export function OptionRow({ icon, hue, title, description, ...control }: OptionRowProps) {
  const isSwitch = 'on' in control;
  return (
    <List.Item
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isSwitch ? control.on : undefined}
      onPress={() => (isSwitch ? control.onToggle(!control.on) : control.onPress())}
      style={ROW}
      containerStyle={CENTRED}
      contentStyle={CONTENT}
      title={() => <Text variant="title">{title}</Text>}
      description={
        description &&
        (() => (
          <Text variant="bodySmall" tone="quiet">
            {description}
          </Text>
        ))
      }
      left={() => <IconSquare name={icon} hue={hue} size={40} />}
      right={() =>
        isSwitch ? (
          // The whole row is the control; the switch only pictures its state.
          <View aria-hidden className="pointer-events-none">
            <Switch value={control.on} color={colors.primary} />
          </View>
        ) : (
          <Icon name="chevron-right" />
        )
      }
    />
  );
}

/** A titled card of rows, with hairlines between them. */
export function OptionGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card className="overflow-hidden">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index ? 'border-t border-surface-container' : ''}>
            {row}
          </View>
        ))}
      </Card>
    </Section>
  );
}
