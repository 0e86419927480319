import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../src/components/button';
import { Card } from '../../src/components/card';
import { IconButton } from '../../src/components/icon-button';
import { Notice } from '../../src/components/notice';
import { Section } from '../../src/components/section';
import { Text } from '../../src/components/text';
import { useHandheld } from '../../src/lib/runtime';
import { useAction } from '../../src/lib/use-action';
import type { DevState } from '../backend/dev-api';
import { STAND_IN_CONNECTION } from '../business-central/tenant';
import { LabelCard } from './label-grid';

export function LoginsTab({ logins }: Pick<DevState, 'logins'>) {
  return (
    <>
      <View className="flex-row gap-3">
        {logins.map((login) => (
          <View key={login.email} className="flex-1">
            <LoginCard {...login} />
          </View>
        ))}
      </View>
      <Section title="Connection Setup for the ERP stand-in">
        <Card className="p-3">
          <CopyableValue label="Tenant" value={STAND_IN_CONNECTION.tenantId} />
          <CopyableValue label="Environment" value={STAND_IN_CONNECTION.environment} />
        </Card>
      </Section>
    </>
  );
}

function LoginCard({ role, name, email, password, badge, pin }: DevState['logins'][number]) {
  const { session } = useHandheld();
  const signInAction = useAction(() => session.signIn({ email, password }));
  return (
    <Section title={`${role} · ${name}`}>
      <Card className="gap-2 p-3">
        <View>
          <CopyableValue label="Email" value={email} />
          <CopyableValue label="Password" value={password} />
        </View>
        <LabelCard
          label={{
            title: `Badge, PIN ${pin}`,
            note: 'Works after the first sign-in with a password',
            symbology: 'qr',
            text: badge,
          }}
        />
        {signInAction.error && <Notice signal="bad" text={signInAction.error} />}
        <Button
          compact
          look="tinted"
          label={`Sign in as ${role}`}
          busy={signInAction.busy}
          onPress={signInAction.run}
        />
      </Card>
    </Section>
  );
}

/** Text cannot be selected for copying, because the app's hidden input takes the focus back. */
function CopyableValue({ label, value }: { label: string; value: string }) {
  const [isCopied, setCopied] = useState(false);
  return (
    <View className="flex-row items-center pl-1" onPointerLeave={() => setCopied(false)}>
      <View className="flex-1">
        <Text variant="caption" tone="quiet">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
      <IconButton
        look="bare"
        icon={isCopied ? 'check' : 'content-copy'}
        label={`Copy ${value}`}
        onPress={() => navigator.clipboard.writeText(value).then(() => setCopied(true))}
      />
    </View>
  );
}
