import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MemberRun } from '@/calculators/concrete/readMember';
import { LAYERS } from '@/calculators/concrete/underSlab';
import { setLayer } from '@/calculators/job/editMembers';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FieldList } from '@/components/fields/FieldList';
import type { JobProps } from '@/components/job/pages';
import type { Entry } from '@/types/measure';

interface Props extends Pick<JobProps, 'update'> {
  memberId: string;
  layers: MemberRun['layers'];
  onChange: (key: string, entry: Entry) => void;
}

/** The gravel base, membrane and mesh of a slab on the ground. Each is added with one tap. */
export function UnderSlab({ memberId, layers, update, onChange }: Props): ReactElement {
  const lay = (key: string, laid: boolean): void => update((now) => setLayer(now, memberId, key, laid));
  const unused = LAYERS.filter((layer) => !layers.some((one) => one.layer === layer));
  return (
    <>
      {layers.map(({ layer: { key, title }, form }) => (
        <Card
          key={key}
          title={title}
          action={
            <IconButton
              kind="danger"
              icon="trash-outline"
              label={`Remove ${title.toLowerCase()}`}
              onPress={() => lay(key, false)}
            />
          }
        >
          <FieldList bare fields={form.fields} reading={form.reading} onChange={onChange} />
        </Card>
      ))}
      {unused.length > 0 && (
        <View className="-mx-2 -my-2 flex-row flex-wrap justify-center">
          {unused.map(({ key, title }) => (
            <Button key={key} kind="plain" icon="add" label={title} onPress={() => lay(key, true)} />
          ))}
        </View>
      )}
    </>
  );
}
