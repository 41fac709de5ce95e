import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { SETTING_NAMES } from '@/components/backup/outcomes';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { accepted } from '@/components/common/toast';
import { formatNumber } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import { useLogoAt } from '@/hooks/useLogo';
import { settleAlternative, useSettings } from '@/stores/settings';
import type { Alternative, ChoiceKey } from '@/types/settings';

const UNITS: Partial<Record<ChoiceKey, string>> = { wastagePct: '%', lapMultiplier: ' × diameter', bagMass: ' kg' };

function Offered({ alternative }: { alternative: Alternative }): ReactElement {
  const { key, value } = alternative;
  const { decimalMark } = useBasis();
  const logo = useLogoAt(key === 'logoPath' ? String(value) : undefined);
  const own = useSettings(({ settings }) => settings[key]);
  const shown = (one?: string | number): string | undefined =>
    typeof one === 'number' ? formatNumber(one, decimalMark) + UNITS[key] : one;
  const settle = (taken: boolean): void => void settleAlternative(alternative, taken).then(accepted);
  return (
    <View role="group" aria-label={SETTING_NAMES[key]} className="gap-2 border-t border-line pt-3">
      <Text variant="label" color="heading">
        {SETTING_NAMES[key]}
      </Text>
      {key === 'logoPath' ? (
        <Image
          accessible
          accessibilityLabel="The backup’s logo"
          source={{ uri: logo }}
          resizeMode="contain"
          style={{ width: '100%', height: 72 }}
        />
      ) : (
        <>
          <Text>{shown(value)}</Text>
          <Text variant="caption">{`Yours: ${shown(own) || 'empty'}`}</Text>
        </>
      )}
      <View className="flex-row gap-3">
        <Button grow kind="plain" label="Keep mine" onPress={() => settle(false)} />
        <Button grow label="Use this" onPress={() => settle(true)} />
      </View>
    </View>
  );
}

/** The values that a restore brought for settings which this phone had changed too. */
export function Alternatives(): ReactElement | null {
  const alternatives = useSettings(({ settings }) => settings.alternatives);
  if (!alternatives?.length) return null;
  return (
    <Card title="From your backup">
      <Text variant="caption">These were changed on both sides. Yours stay in use until you choose.</Text>
      {alternatives.map((alternative) => (
        <Offered key={`${alternative.key} ${alternative.value}`} alternative={alternative} />
      ))}
    </Card>
  );
}
