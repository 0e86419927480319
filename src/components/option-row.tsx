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
      // In a switch row, the switch is the accessible control and the row only enlarges its touch target.
      accessible={!isSwitch}
      role={isSwitch ? undefined : 'button'}
      tabIndex={isSwitch ? -1 : 0}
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
          <Switch
            // React Native's Switch ignores aria-label.
            accessibilityLabel={title}
            accessibilityHint={description}
            value={control.on}
            color={colors.primary}
            onValueChange={control.onToggle}
          />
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
