import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useOverlay } from '../../../components/overlays/useOverlay';

interface Props {
  minStars: number;
  onChange: (minStars: number) => void;
  disabled: boolean;
}

export function TargetRow({ minStars, onChange, disabled }: Props) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();
  const options = [
    { value: 1, label: t('autopilot.target.all') },
    ...[2, 3, 4].map(stars => ({ value: stars, label: t('autopilot.target.from', { stars }) })),
    { value: 5, label: t('autopilot.target.fiveOnly') },
  ];
  return (
    <>
      <ListRow
        label={t('autopilot.target.label')}
        detail={options.find(({ value }) => value === minStars)?.label}
        disabled={disabled}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheet}
        label={t('autopilot.target.label')}
        options={options}
        value={minStars}
        onChange={onChange}
      />
    </>
  );
}
