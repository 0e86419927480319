import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../src/components/button';
import { Card } from '../../src/components/card';
import { Notice } from '../../src/components/notice';
import { Section } from '../../src/components/section';
import { Text } from '../../src/components/text';

export interface Command {
  label: string;
  /** Shown once `execute` has succeeded. */
  confirmation: string;
  execute(): Promise<unknown>;
}

interface CommandGroupProps {
  title: string;
  description: string;
  commands: Command[];
  /** Shown before the buttons. */
  children?: ReactNode;
}

export function CommandGroup({ title, description, commands, children }: CommandGroupProps) {
  const [result, setResult] = useState<{ signal: 'good' | 'bad'; text: string }>();
  const runCommand = ({ execute, confirmation }: Command) =>
    execute().then(
      () => setResult({ signal: 'good', text: confirmation }),
      (error: Error) => setResult({ signal: 'bad', text: error.message }),
    );
  return (
    <Section title={title}>
      <Card className="gap-3 p-4">
        <Text variant="bodySmall" tone="quiet">
          {description}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {children}
          {commands.map((command) => (
            <Button
              key={command.label}
              compact
              look="tinted"
              label={command.label}
              onPress={() => runCommand(command)}
            />
          ))}
        </View>
        {result && <Notice {...result} />}
      </Card>
    </Section>
  );
}
