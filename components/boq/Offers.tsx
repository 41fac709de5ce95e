import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { ShortList } from '@/components/common/ShortList';
import { goodsText } from '@/components/library/labels';
import { isUnpriced } from '@/functions/billing/items';
import type { Offer } from '@/functions/billing/offers';
import { amountText, listedText, workingText, type MoneyStyle } from './labels';

interface Props {
  offers: readonly Offer[];
  style: MoneyStyle;
  onChoose: (offer: Offer) => void;
}

function offerText({ material, item }: Offer, style: MoneyStyle): string {
  if (isUnpriced(item)) return material.currency === undefined ? 'No price yet' : `No price in ${style.currency}`;
  return item.quantity ? workingText(item, style) : listedText(material, style);
}

/** The Library's materials that can price a line, each with what the line would come to. */
export function Offers({ offers, style, onChoose }: Props): ReactElement {
  return (
    <ShortList
      items={offers}
      searchLabel="Search materials"
      textOf={({ material }) => `${material.name} ${material.category} ${goodsText(material)}`}
    >
      {(offer) => (
        <Row
          title={offer.material.name}
          subtitle={offerText(offer, style)}
          value={offer.item.quantity && !isUnpriced(offer.item) ? amountText(offer.item, style) : undefined}
          onPress={() => onChoose(offer)}
        />
      )}
    </ShortList>
  );
}
