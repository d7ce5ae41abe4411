import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeywordLevel } from '@shopbell/shared/api/shops';
import type { SampleReply } from '@shopbell/shared/api/voice';
import { Badge } from '../../../components/Badge';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Card } from '../../../components/Card';
import { KeywordCounter } from '../../../components/editor/KeywordCounter';
import { MarkedText } from '../../../components/editor/MarkedText';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../hooks/api/useOnline';
import { useReplyKeywords } from '../../../hooks/keywords/useReplyKeywords';
import { useSampleReply } from '../../../hooks/voice/useSampleReply';
import type { Reading } from '../../common/Unloaded';

const USUAL_HEIGHT = 220;

function Exchange({ sample, level }: { sample: SampleReply; level: KeywordLevel }) {
  const { matcher } = useReplyKeywords();
  return (
    <View className="-mb-3">
      <View className="mb-3 gap-1.5 rounded-field bg-canvas p-3">
        <Stars count={sample.stars} />
        <Text variant="small" tone="muted">
          {sample.reviewText}
        </Text>
      </View>
      <MarkedText text={sample.text} matcher={matcher} />
      <KeywordCounter count={matcher(sample.text).length} level={level} />
    </View>
  );
}

function NoSample({ query, height }: { query: Reading; height: number }) {
  const { error, isFetching, refetch } = query;
  const { t } = useTranslation();
  if (!useOnline()) return <Notice message={t('voice.sample.offline')} />;
  if (error && !isFetching) {
    return (
      <Notice mood="danger" message={error.reason}>
        <CapsuleButton
          label={t('common.retry')}
          variant="secondary"
          size="small"
          onPress={() => void refetch()}
        />
      </Notice>
    );
  }
  return (
    <View className="items-center justify-center gap-2" style={{ minHeight: height }}>
      <Spinner />
      <Text variant="small" tone="muted">
        {t('voice.sample.writing')}
      </Text>
    </View>
  );
}

export function SampleCard({ level, paused }: { level: KeywordLevel; paused: boolean }) {
  const { t } = useTranslation();
  const query = useSampleReply(level, { paused });
  // The card keeps its height between samples, so that the controls below stay under the thumb.
  const [height, setHeight] = useState(USUAL_HEIGHT);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text weight="semibold">{t('voice.sample.title')}</Text>
        <Badge label={t('voice.sample.notSent')} />
      </View>
      {query.data ? (
        <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <Exchange sample={query.data} level={level} />
        </View>
      ) : (
        <NoSample query={query} height={height} />
      )}
    </Card>
  );
}
