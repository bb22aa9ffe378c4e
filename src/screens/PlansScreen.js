import { useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { Stack } from '../components/Layout.js';
import { ErrorNotice, Notice } from '../components/Notice.js';
import { Footer, Page, Scroller, TopBar } from '../components/Page.js';
import { PlanCard } from '../components/plans/PlanCard.js';
import { PolicyLinks } from '../components/PolicyLinks.js';
import { Row, RowGroup } from '../components/Rows.js';
import { PLAN_IDS, PLANS } from '../constants/plans.js';
import { ROUTES } from '../constants/routes.js';
import { useHandOff } from '../hooks/useHandOff.js';
import { usePlans } from '../hooks/usePlans.js';
import { selectIndex } from '../store/catalogue.js';
import { selectEntitlement } from '../store/plans.js';
import { selectNow } from '../store/session.js';
import { holdsPlan } from '../utils/access.js';
import { describeTerm, planUnlocks } from '../utils/planOffers.js';
import { dotted } from '../utils/text.js';
import { IndexGate } from './sections/gates.js';

const TERMS =
  'Your store account is charged when you buy. A plan renews each period at the same price unless you cancel it in the store at least 24 hours before. When one ends, everything that you wrote or saved stays yours.';

export function PlansScreen({ navigation, route }) {
  const wanted = route.params ?? {};
  const shop = usePlans(wanted);
  const { manageSubscriptions } = useHandOff();
  const unlocks = planUnlocks(useSelector(selectIndex));
  const entitlement = useSelector(selectEntitlement);
  const now = useSelector(selectNow);

  function renderPlan(plan) {
    const { name, icon, productId } = PLANS[plan];
    const held = holdsPlan(entitlement[plan], now);
    const product = shop.products.find((one) => one.productId === productId);
    const status = dotted(
      product && !held && `${product.price} a ${product.period}`,
      describeTerm(entitlement[plan], now),
    );
    return (
      <PlanCard
        key={plan}
        name={name}
        icon={icon}
        status={status}
        held={held}
        featured={plan === wanted.plan}
        unlocks={unlocks[plan]}
      >
        {product && !held && (
          <Button
            kind="paid"
            label={`Buy ${name}`}
            busy={shop.busyWith === plan}
            onPress={() => shop.buy(plan)}
          />
        )}
        {held && plan === 'insider' && !wanted.plan && (
          <Button
            kind="secondary"
            label="Set interests and skills"
            onPress={() => navigation.navigate(ROUTES.quiz, { field: 'interestIds' })}
          />
        )}
      </PlanCard>
    );
  }

  return (
    <Page>
      <TopBar title="Plans" />
      <IndexGate what="the plans">
        <Scroller>
          <Stack gap="sm">
            <AppText variant="question">
              {wanted.plan
                ? `${wanted.subject} comes with ${PLANS[wanted.plan].name}`
                : 'Go further, or look closer'}
            </AppText>
            <AppText tone="muted">{`Take either plan, or both.${shop.canSell && !shop.isSignedIn ? ' A plan belongs to an account, so you’ll need one first.' : ''}`}</AppText>
          </Stack>
          <Stack>
            {!shop.canSell && <Notice text="Purchases are not available in this version." />}
            <ErrorNotice error={shop.productsError} action={{ label: 'Retry', onPress: shop.reload }} />
            {[...PLAN_IDS].sort((a, b) => (b === wanted.plan) - (a === wanted.plan)).map(renderPlan)}
            <PlanCard name="Visitor" icon="walk" tone="accent" status="Free" held unlocks={unlocks.visitor} />
          </Stack>
          {shop.canSell && (
            <Stack>
              <RowGroup>
                <Row
                  icon="restore"
                  title="Restore purchases"
                  detail={shop.busyWith === 'restore' && 'Asking the store…'}
                  onPress={shop.restore}
                />
                <Row icon="open-in-new" title="Manage in the store" onPress={manageSubscriptions} />
              </RowGroup>
              <AppText variant="meta" tone="muted">
                {TERMS}
              </AppText>
            </Stack>
          )}
          <PolicyLinks />
        </Scroller>
        {(shop.error || shop.result) && (
          <Footer>
            <ErrorNotice error={shop.error} />
            {shop.result && (
              <Notice role="alert" tone={shop.result.succeeded ? 'good' : 'warn'} text={shop.result.text} />
            )}
          </Footer>
        )}
      </IndexGate>
    </Page>
  );
}
