import {
  Column,
  InputError,
  ProgressBar,
  Row,
  Text,
  type FocusProps,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';

import { QuantityInput } from '../components/numberInputs';
import { useStepLayout } from '../hooks/useStepLayout';
import { useWizard } from '../hooks/useWizard';
import { HEIGHT_UNIT, type DipTexts, type ParsedDip } from './dipValues';

/** Aligns the two inputs with the table's last two columns. */
const INPUTS_WIDTH = 300;

interface TankDipRowProps {
  parsedDip: ParsedDip;
  unit: string;
  /** A typed dip also shows its error as soon as it loses focus. */
  showsErrors: boolean;
  focusProps: FocusProps;
  onChange: (texts: DipTexts) => void;
  onFocus: () => void;
}

/** One tank's dip. A height fills in the volume; typing a volume clears the height. */
export function TankDipRow({
  parsedDip: { tank, texts, dip, error },
  unit,
  showsErrors,
  focusProps,
  onChange,
  onFocus,
}: TankDipRowProps): ReactNode {
  const { t, formatters } = useWizard().inputContext;
  const { hasTable } = useStepLayout();
  const [isFocused, setIsFocused] = useState(false);
  const { name } = tank;
  const hasChart = tank.calibrationTable.length > 0;
  const isTyped = texts.height !== '' || texts.volume !== '';
  const usesHeight = hasChart && texts.volume === '';
  const visibleError =
    showsErrors || (isTyped && !isFocused) ? error : undefined;
  const inputProps = {
    hideLabel: true,
    hideError: true,
    returnKeyType: focusProps.returnKeyType,
    onSubmitEditing: focusProps.onSubmitEditing,
    onBlur: () => setIsFocused(false),
    onFocus: () => {
      setIsFocused(true);
      onFocus();
    },
  };
  const Container = hasTable ? Row : Column;

  return (
    <>
      <Container gap={hasTable ? 'xl' : 'sm'}>
        <Column flex={hasTable ? 1 : undefined} gap="xs">
          <Row gap="md" justify="space-between">
            <Text variant="smallMedium">{name}</Text>
            <Text variant="caption" tone="secondary" tabular>
              {t('dips.capacity', {
                capacity: formatters.formatQuantity(tank.capacity, unit),
              })}
            </Text>
          </Row>
          <ProgressBar
            label={t('dips.level', { name })}
            ratio={Number(dip?.volume ?? 0) / Number(tank.capacity)}
          />
        </Column>
        <Row gap="md" style={hasTable && { width: INPUTS_WIDTH }}>
          {hasChart && (
            <Column flex={1}>
              <QuantityInput
                {...inputProps}
                {...focusProps}
                label={t('dips.heightLabel', { name })}
                placeholder={t('dips.height')}
                unit={HEIGHT_UNIT}
                muted={!usesHeight}
                value={texts.height}
                error={usesHeight ? visibleError : undefined}
                onChange={(height) => onChange({ height, volume: '' })}
              />
            </Column>
          )}
          <Column flex={1}>
            <QuantityInput
              {...inputProps}
              {...(!hasChart && focusProps)}
              label={t('dips.volumeLabel', { name })}
              placeholder={t('dips.volume')}
              unit={unit}
              muted={usesHeight}
              value={
                usesHeight
                  ? formatters.formatDecimalInput(dip?.volume)
                  : texts.volume
              }
              error={usesHeight ? undefined : visibleError}
              onChange={(volume) => onChange({ height: '', volume })}
            />
          </Column>
        </Row>
      </Container>
      <InputError message={visibleError} />
    </>
  );
}
