// The first rows of a long list inside a scrolling sheet, and more on request.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../controls/Button';

interface GrowingListProps<Item> {
  items: Item[];
  children(item: Item, index: number): ReactElement;
}

const FIRST_ROWS = 12;

export default function GrowingList<Item>({
  items,
  children,
}: GrowingListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST_ROWS);
  return (
    <View>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          look="text"
          label={t('routes.showMore')}
          onPress={() => setCount(count * 3)}
        />
      )}
    </View>
  );
}
