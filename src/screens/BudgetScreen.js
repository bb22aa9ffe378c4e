import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { BlankState } from '../components/BlankState.js';
import { BudgetSummary } from '../components/budget/BudgetSummary.js';
import { CategorySplit } from '../components/budget/CategorySplit.js';
import { DayChart } from '../components/budget/DayChart.js';
import { ExpenseRow } from '../components/budget/ExpenseRow.js';
import { StandingBadge } from '../components/budget/standings.js';
import { Button, IconButton } from '../components/Button.js';
import { Inline } from '../components/Layout.js';
import { List, ListHeading } from '../components/List.js';
import { Notice } from '../components/Notice.js';
import { Footer, Page, TopBar } from '../components/Page.js';
import { GroupSlice } from '../components/Rows.js';
import { ROUTES } from '../constants/routes.js';
import { useHandOff } from '../hooks/useHandOff.js';
import { selectBudget } from '../store/budget.js';
import { selectToday } from '../store/session.js';
import { syncNow } from '../store/sync.js';
import { dayStanding } from '../utils/budget.js';
import { describeDay } from '../utils/dates.js';
import { expensesFile } from '../utils/exports.js';
import { formatMoney } from '../utils/money.js';
import { TripBar } from './sections/TripBar.js';

export function BudgetScreen({ navigation: { navigate } }) {
  const dispatch = useDispatch();
  const { shareFile } = useHandOff();
  const today = useSelector(selectToday);
  const { trip, expenses, rows, budget, conversion } = useSelector(selectBudget);
  const openExpense = useCallback((expenseId) => navigate(ROUTES.expense, { expenseId }), [navigate]);
  const add = { label: 'Add expense', icon: 'plus', onPress: openExpense };

  function renderRow({ item: { heading: date, item, isFirst, isLast } }) {
    if (item) {
      return (
        <GroupSlice isFirst={isFirst} isLast={isLast}>
          <ExpenseRow expense={item} onOpen={openExpense} />
        </GroupSlice>
      );
    }
    const spent = budget.byDay.get(date) ?? 0;
    const standing = dayStanding(spent, trip.dailyLimit);
    return (
      <ListHeading title={describeDay(date, today)}>
        <Inline>
          {standing !== 'within' && <StandingBadge standing={standing} />}
          <AppText variant="label" tone="soft">
            {formatMoney(spent, trip.currency)}
          </AppText>
        </Inline>
      </ListHeading>
    );
  }

  const overview = rows && (
    <>
      {conversion && (
        <Notice
          listed
          icon="swap-horizontal"
          text={conversion.reason}
          action={{
            label: 'Convert',
            onPress: () =>
              navigate(ROUTES.convert, { tripId: trip.id, from: conversion.from, to: conversion.to }),
          }}
        />
      )}
      <BudgetSummary
        trip={trip}
        budget={budget}
        today={today}
        onSetLimit={() => navigate(ROUTES.trip, { tripId: trip.id })}
      />
      <DayChart key={trip.id} trip={trip} budget={budget} today={today} />
      <CategorySplit budget={budget} currency={trip.currency} />
    </>
  );

  return (
    <Page>
      <TopBar title="Budget">
        {rows && (
          <IconButton
            icon="export-variant"
            label="Export as CSV"
            onPress={() => shareFile(expensesFile(trip, expenses))}
          />
        )}
      </TopBar>
      {trip && <TripBar trip={trip} />}
      {rows ? (
        <>
          <List
            rows={rows}
            topFor={trip.id}
            renderItem={renderRow}
            ListHeaderComponent={overview}
            onRefresh={() => dispatch(syncNow({ byHand: true }))}
          />
          <Footer>
            <Button {...add} />
          </Footer>
        </>
      ) : (
        <BlankState
          drawing="wallet"
          title="No expenses yet"
          reason="Note what you spend in any currency, and see each day in your own."
          action={add}
        >
          {!trip && <Button kind="quiet" label="Plan a trip first" onPress={() => navigate(ROUTES.trip)} />}
        </BlankState>
      )}
    </Page>
  );
}
