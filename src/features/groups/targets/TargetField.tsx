import type { ChallengePeriod, Metric } from '@wayfellow/core/challenges';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { FormField } from '@/components/FormField';
import { Panel } from '@/components/Panel';
import { useUser } from '@/hooks/appContext';
import { getDefaultTypedTarget, type TypedTargets } from './targetsForm';

const MAX_TARGET_LENGTH = 14;

interface TargetFieldProps {
  period: ChallengePeriod;
  hint?: string;
}

/** One challenge's metric and target, inside a FormProvider whose values include TypedTargets. */
export function TargetField({ period, hint }: TargetFieldProps): ReactElement {
  const { t } = useTranslation('groups');
  const { distanceUnits } = useUser();
  const { control, setValue } = useFormContext<TypedTargets>();
  const metric = useWatch({ control, name: `${period}.metric` });
  const label = t(`targets.${period}`);

  function changeMetric(newMetric: Metric): void {
    if (newMetric === metric) return;
    setValue(period, getDefaultTypedTarget(period, newMetric, distanceUnits), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Panel>
      <FormField
        control={control}
        name={`${period}.target`}
        label={label}
        hint={hint}
        suffix={t(`targets.suffix.${metric === 'steps' ? 'steps' : distanceUnits}`)}
        inputMode={metric === 'steps' ? 'numeric' : 'decimal'}
        maxLength={MAX_TARGET_LENGTH}
      />
      <CapsuleToggle
        label={t('targets.metricLabel', { target: label })}
        options={[
          { value: 'steps', label: t('targets.steps') },
          { value: 'distance_m', label: t('targets.distance') },
        ]}
        value={metric}
        onChange={changeMetric}
      />
    </Panel>
  );
}
