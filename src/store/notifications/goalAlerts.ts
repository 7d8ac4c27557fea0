import type { IsoDate } from '../../domain/dates';
import { formatCount, formatNumber } from '../../domain/formatNumbers';
import type { LocalNotification } from '../../services/notifications/Notifications';
import { createSerialThunk } from '../createSerialThunk';
import { selectHasPlus } from '../entitlement/selectors';
import { selectAccountId } from '../session/selectors';
import { selectToday } from '../steps/selectors';
import type { RootState } from '../types';
import { selectNotificationPreferences } from './selectors';
import { goalMilestoneReached } from './slice';

/** In descending order, so that a jump past both gives one alert. */
const MILESTONE_PERCENTS = [100, 80];

function createGoalAlert(steps: number, goal: number): LocalNotification {
  const kind = 'goalProgress';
  return steps >= goal
    ? {
        kind,
        title: 'You reached today’s goal',
        body: `${formatNumber(steps)} steps. Nicely done.`,
      }
    : {
        kind,
        title: 'Almost there',
        body: `${formatCount(goal - steps, 'step')} to today’s goal.`,
      };
}

function selectLastMilestonePercent(state: RootState, date: IsoDate): number {
  const milestone = state.notifications.lastGoalMilestone;
  if (milestone?.date !== date) return 0;
  const isSameAccount =
    milestone.accountId === null || milestone.accountId === selectAccountId(state);
  return isSameAccount ? milestone.percent : 0;
}

/** Shows an alert the first time that today's steps pass a milestone. */
export const showGoalAlert = createSerialThunk(
  async (dispatch, getState, { clock, notifications }) => {
    const { date, endsAt, goal, steps } = selectToday(getState());
    if (steps === null || clock.getTime() >= endsAt) return;

    const percent = MILESTONE_PERCENTS.find((value) => steps * 100 >= goal * value) ?? 0;
    if (percent <= selectLastMilestonePercent(getState(), date)) return;

    dispatch(goalMilestoneReached({ accountId: selectAccountId(getState()), date, percent }));
    const isEnabled = selectNotificationPreferences(getState()).goalProgress;
    if (!isEnabled || !selectHasPlus(getState())) return;
    if ((await notifications.getPermission()) !== 'granted') return;
    await notifications.scheduleNotification(createGoalAlert(steps, goal));
  },
);
