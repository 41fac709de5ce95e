import { choice, text } from '@/calculators/fields/build';
import { BAG_MASS, WASTAGE } from '@/calculators/fields/shared';
import type { Field, Reading, TextField } from '@/calculators/fields/types';
import { lapField } from '@/calculators/steel/fields';
import { LIMITS } from '@/constants/limits';
import type { Settings } from '@/types/settings';
import { currencyField } from './currency';

/** Each field's key is the name of its setting, and it starts at the stored value. */
export function settingsFields(settings: Settings): Field[] {
  const own = (key: 'companyName' | 'contactLines' | 'footer', label: string, maxLength: number): TextField =>
    text(key, label, maxLength, { optional: true, initial: settings[key] });
  const within = (section: string, fields: Field[]): Field[] => fields.map((field) => ({ ...field, section }));
  const systems = [
    { value: 'metric', label: 'Metric' },
    { value: 'imperial', label: 'Imperial' },
  ];
  const papers = ['A4', 'Letter'].map((value) => ({ value, label: value }));
  return [
    ...within('Units', [
      choice('unitSystem', 'Unit system', systems, { control: 'segments', initial: settings.unitSystem }),
      { ...currencyField('For new projects and Library prices'), initial: settings.currency },
    ]),
    ...within('Defaults for new work', [{ ...WASTAGE, key: 'wastagePct' }, lapField(settings.unitSystem), BAG_MASS]),
    ...within('On your reports', [
      own('companyName', 'Company name', LIMITS.name),
      {
        ...own('contactLines', 'Contact lines', LIMITS.paragraph),
        multiline: true,
        placeholder: 'Address, phone, tax number',
      },
      { ...own('footer', 'Footer', LIMITS.paragraph), multiline: true, placeholder: 'Terms, bank details' },
      choice('paper', 'Paper size', papers, { control: 'segments', initial: settings.paper }),
    ]),
  ];
}

/** The setting that one field holds, or undefined while it cannot be read. */
export function settingOf(key: string, { fields, values, texts }: Reading): string | number | undefined {
  return fields[key].error ? undefined : (values[key] ?? texts[key]);
}
