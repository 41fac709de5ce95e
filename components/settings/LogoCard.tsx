import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { toast } from '@/components/common/toast';
import { useBusy } from '@/hooks/useBusy';
import { changeLogo, useLogo } from '@/hooks/useLogo';
import { pickLogo } from '@/services/logoPicker';

async function setLogo(dataUrl: string | undefined): Promise<boolean> {
  const saved = await changeLogo(dataUrl);
  if (!saved.ok) toast.error(saved.error);
  return saved.ok;
}

export function LogoCard(): ReactElement {
  const logo = useLogo();
  const [busy, run] = useBusy();
  const [denied, setDenied] = useState(false);

  async function choose(): Promise<void> {
    const choice = await pickLogo().catch(() => undefined);
    setDenied(choice?.outcome === 'denied');
    if (!choice) toast.error('That picture could not be read. Choose another.');
    else if (choice.outcome === 'picked') await setLogo(choice.dataUrl);
  }
  async function remove(): Promise<void> {
    if (await setLogo(undefined)) toast.done('Logo removed', { label: 'Undo', onPress: () => void setLogo(logo) });
  }

  return (
    <Card title="Logo">
      {logo !== undefined && (
        <Image
          accessible
          accessibilityLabel="Company logo"
          source={{ uri: logo }}
          resizeMode="contain"
          style={{ width: '100%', height: 72 }}
        />
      )}
      {denied && (
        <Notice
          tone="warning"
          text="The app is not allowed to open your photos. Allow it in the phone’s settings to add a logo. Reports work without one."
        >
          <Button label="Open settings" onPress={() => void openSettings()} />
        </Notice>
      )}
      <View className="flex-row gap-3">
        <Button
          grow
          icon="image-outline"
          label={logo ? 'Change logo' : 'Choose logo'}
          busy={busy}
          onPress={() => run(choose)}
        />
        {logo !== undefined && <Button grow kind="plain" label="Remove logo" onPress={() => run(remove)} />}
      </View>
    </Card>
  );
}
