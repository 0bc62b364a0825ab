import type {TFunction} from 'i18next';

import type {Plan} from '../../domain/entitlement';

interface PlanTexts {
  /** How the plan is billed, for its row. */
  billing: string;
  /** The label of the purchase button. */
  action: string;
  /** The commitment, shown below the purchase button. */
  terms: string;
}

export function getPlanTexts(plan: Plan, t: TFunction<'premium'>): PlanTexts {
  const {id, trial, displayPrice: price} = plan;
  const renewal = t(`renewal.${id}`, {price});
  if (!trial) {
    return {
      billing: t(`billing.${id}`),
      action: t('purchaseFor', {price}),
      terms: renewal,
    };
  }
  const duration = t(`duration.${trial.unit}`, {count: trial.count});
  return {
    billing: t(`trialBilling.${id}`, {duration}),
    action: t(`startTrial.${trial.unit}`, {length: trial.count}),
    terms: `${t('afterTrial', {duration})} ${renewal}`,
  };
}
