import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {findConsumingSales} from '../../domain/portfolio/holdings';
import {useAppSelector} from '../../hooks/storeHooks';
import type {HoldingPrefill, StackScreenProps} from '../../navigation/routes';
import {selectPortfolio} from '../../store/portfolio/portfolioSlice';
import {selectAreAmountsHidden} from '../../store/settingsSlice';
import {HoldingForm} from './editor/HoldingForm';
import {AmountsToggle} from './components/AmountsToggle';
import {PortfolioGate} from './components/PortfolioGate';

interface HoldingEditorProps {
  holdingId?: string;
  prefill?: HoldingPrefill;
}

function HoldingEditor({holdingId, prefill}: HoldingEditorProps) {
  const {t} = useTranslation('portfolio');
  // A deleted holding stays on screen until the editor has closed.
  const [portfolio] = useState(useAppSelector(selectPortfolio));
  const holding = portfolio.holdings.find(({id}) => id === holdingId);

  if (holdingId !== undefined && !holding) {
    return (
      <EmptyState
        icon="gold"
        title={t('editor.missingTitle')}
        message={t('editor.missingMessage')}
      />
    );
  }
  return (
    <HoldingForm
      holding={holding}
      sales={holding ? findConsumingSales(portfolio, holding.id) : []}
      prefill={prefill}
    />
  );
}

export function HoldingEditorScreen({
  route: {params},
}: StackScreenProps<'HoldingEditor'>) {
  const {t} = useTranslation('portfolio');
  const [hasToggle] = useState(useAppSelector(selectAreAmountsHidden));

  return (
    <Screen
      kind="modal"
      title={t(params?.holdingId ? 'editor.editTitle' : 'editor.addTitle')}
      actions={hasToggle && <AmountsToggle />}>
      <PortfolioGate>
        <HoldingEditor key={params?.holdingId} {...params} />
      </PortfolioGate>
    </Screen>
  );
}
