// Asks which of a file's separate routes to take.

import type { FilePart, ImportQuery } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../basics/AppText';
import LineThumbnail from '../basics/LineThumbnail';
import Button from '../controls/Button';
import Screen from '../layout/Screen';
import Row from '../lists/Row';

interface PartListProps {
  parts: FilePart[];
  onChoose(part: ImportQuery['part']): void;
}

export default function PartList({
  parts,
  onChoose,
}: PartListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen
      title={t('routes.choose')}
      footer={
        <Button
          look="secondary"
          label={t('files.parts.all')}
          onPress={() => onChoose('all')}
        />
      }
    >
      <AppText color="quiet">{t('files.parts.message')}</AppText>
      <View>
        {parts.map(({ name, distanceM, thumbnail }, index) => (
          <Row
            key={index}
            chevron
            title={name ?? t('files.parts.unnamed', { number: index + 1 })}
            detail={format.distance(distanceM)}
            leading={<LineThumbnail lines={thumbnail} />}
            onPress={() => onChoose(index)}
          />
        ))}
      </View>
    </Screen>
  );
}
