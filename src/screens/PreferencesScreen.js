import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Section } from '../components/Card.js';
import { CurrencySheet } from '../components/overlays/CurrencySheet.js';
import { Page, Scroller, TopBar } from '../components/Page.js';
import { Row, RowGroup } from '../components/Rows.js';
import { Segmented } from '../components/Segmented.js';
import { CURRENCIES } from '../constants/currencies.js';
import { APPEARANCES, BUDGETS, PACES } from '../constants/options.js';
import { ROUTES } from '../constants/routes.js';
import { selectPlanNames } from '../store/plans.js';
import { appearanceChosen, selectAppearance } from '../store/preferences.js';
import { saveProfile, selectProfile } from '../store/records.js';
import { failureShown } from '../store/session.js';
import { describeCompany } from '../utils/reasons.js';
import { dotted } from '../utils/text.js';
import { AccountSettings } from './sections/AccountSettings.js';

const labelOf = (options, chosen) => options.find(({ value }) => value === chosen).label;

export function PreferencesScreen({ navigation: { navigate } }) {
  const dispatch = useDispatch();
  const { pace, budget, company, homeCurrency } = useSelector(selectProfile);
  const appearance = useSelector(selectAppearance);
  const plans = useSelector(selectPlanNames);
  const [choosingCurrency, setChoosingCurrency] = useState(false);
  const profileSummary = dotted(
    `${labelOf(PACES, pace)} pace`,
    labelOf(BUDGETS, budget),
    describeCompany(company).title,
  );
  const setCurrency = (code) =>
    dispatch(saveProfile({ homeCurrency: code })).catch((error) => dispatch(failureShown(error)));

  return (
    <Page>
      <TopBar title="Settings" />
      <Scroller>
        <RowGroup>
          <Row
            icon="tune-variant"
            title="Travel profile"
            detail={profileSummary}
            onPress={() => navigate(ROUTES.quiz)}
          />
          <Row
            icon="cash-multiple"
            title="Home currency"
            detail={dotted(homeCurrency, CURRENCIES[homeCurrency])}
            onPress={() => setChoosingCurrency(true)}
          />
          <Row icon="compass-outline" title="Plans" detail={plans} onPress={() => navigate(ROUTES.plans)} />
        </RowGroup>
        <Section title="Appearance">
          <Segmented
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={(value) => dispatch(appearanceChosen(value))}
          />
        </Section>
        <AccountSettings />
        <RowGroup>
          <Row icon="information-outline" title="About Onefarer" onPress={() => navigate(ROUTES.about)} />
        </RowGroup>
      </Scroller>
      {choosingCurrency && (
        <CurrencySheet
          title="Home currency"
          value={homeCurrency}
          onPick={setCurrency}
          onClose={() => setChoosingCurrency(false)}
        />
      )}
    </Page>
  );
}
