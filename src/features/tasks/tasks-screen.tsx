import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BandScrollView } from '../../components/band-scroll-view';
import { GradientBand } from '../../components/gradient-band';
import { IconButton } from '../../components/icon-button';
import { RolePill } from '../../components/role-pill';
import { Text } from '../../components/text';
import { UserAvatar } from '../../components/user-avatar';
import { useServices } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { useOpenLookup } from '../lookup/lookup-slice';
import { FlowTiles } from './flow-tiles';
import { LocationCapsule } from './location-capsule';
import { NoConnectionCard } from './no-connection-card';
import { OverviewCard } from './overview-card';

/** Below this window height, in units of the font scale, the five tiles fit only in the dense layout. */
const COMPACT_HEIGHT = 720;

function getDayPeriod(hour: number) {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function TasksScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const openLookup = useOpenLookup();
  const account = useStatus((status) => status.account);
  const hasLocation = useStatus((status) => status.locationCode !== null);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  if (!account) return null;
  const { user, company } = account;

  return (
    <BandScrollView>
      <GradientBand>
        <View className={`flex-row items-center gap-3 ${isCompact ? '-mt-2 mb-1' : 'mb-2'}`}>
          <View className="flex-1">
            <Text variant="label" tone="inverse">
              {t(`tasks.greeting.${getDayPeriod(clock.now().getHours())}`)}
            </Text>
            <Text role="heading" variant={isCompact ? 'headline' : 'headlineLarge'} tone="inverse" numberOfLines={1}>
              {user.name}
            </Text>
          </View>
          <UserAvatar name={user.name} />
        </View>
        <View className="flex-row items-center gap-2">
          <RolePill userRole={user.role} />
          <Text variant="label" tone="inverse" numberOfLines={1} className="flex-1">
            {company.name}
          </Text>
        </View>
      </GradientBand>
      <View className={`-mt-8 w-full max-w-column self-center px-4 pb-6 ${isCompact ? 'gap-2' : 'gap-3'}`}>
        {company.connection ? (
          <>
            <OverviewCard />
            <View className="flex-row items-center gap-1">
              <LocationCapsule />
              {hasLocation && (
                <IconButton look="tinted" icon="magnify" label={t('lookup.title')} onPress={() => openLookup(null)} />
              )}
            </View>
            {hasLocation && <FlowTiles isCompact={isCompact} />}
          </>
        ) : (
          <NoConnectionCard />
        )}
      </View>
    </BandScrollView>
  );
}
