import { daysInWeek } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch, type ResolverResult } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  DiscardSheet,
  FormTextField,
  Screen,
  ScreenIntro,
  SegmentedControl,
} from '../components/ui';
import { formatNumber } from '../domain/formatNumbers';
import { parseGoal, type Goals } from '../domain/goals';
import { parseWholeNumber } from '../domain/wholeNumbers';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../navigation/types';
import { selectIsOnboarded, selectProfile } from '../store/profile/selectors';
import { saveGoals } from '../store/profile/thunks';
import { spacing } from '../theme';

interface GoalFields {
  daily: string;
  weekly: string;
}

const SUGGESTED_DAILY_GOALS = [5_000, 7_000, 10_000].map((value) => ({
  value,
  label: formatNumber(value),
}));

function resolveGoals(fields: GoalFields): ResolverResult<GoalFields, Goals> {
  const daily = parseGoal(fields.daily, 'daily');
  const weekly = parseGoal(fields.weekly, 'weekly');
  if (daily.isValid && weekly.isValid) {
    return { values: { dailyGoal: daily.goal, weeklyGoal: weekly.goal }, errors: {} };
  }
  return {
    values: {},
    errors: {
      ...(!daily.isValid && { daily: { type: 'validate', message: daily.message } }),
      ...(!weekly.isValid && { weekly: { type: 'validate', message: weekly.message } }),
    },
  };
}

export function GoalsScreen({ navigation }: RootScreenProps<'Goals'>): ReactElement {
  const dispatch = useAppDispatch();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const { dailyGoal, weeklyGoal } = useAppSelector(selectProfile);
  // The weekly goal follows the daily one until the user gives it a value of its own.
  const [isWeeklyDerived, setIsWeeklyDerived] = useState(weeklyGoal === dailyGoal * daysInWeek);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { daily: formatNumber(dailyGoal), weekly: formatNumber(weeklyGoal) },
    resolver: resolveGoals,
  });
  const { isDirty, isSubmitSuccessful } = formState;
  const dailyText = useWatch({ control, name: 'daily' });
  const discardConfirmation = useDiscardConfirmation(isDirty && !isSubmitSuccessful);

  // During onboarding, saving replaces the whole stack before this effect can run.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  function setGoal(name: keyof GoalFields, goal: number): void {
    setValue(name, formatNumber(goal), { shouldDirty: true, shouldValidate: true });
  }

  function deriveWeeklyGoal(text: string): void {
    const daily = parseGoal(text, 'daily');
    if (isWeeklyDerived && daily.isValid) setGoal('weekly', daily.goal * daysInWeek);
  }

  const submitGoals = handleSubmit((goals) => void dispatch(saveGoals(goals)));
  const sharedFieldProps = {
    control,
    size: 'large',
    suffix: 'steps',
    inputMode: 'numeric',
    selectTextOnFocus: true,
  } as const;

  return (
    <Screen
      title={isOnboarded ? 'Goals' : 'Step 2 of 2'}
      onBack={navigation.goBack}
      footer={<Button label="Save" onPress={submitGoals} />}
    >
      <ScreenIntro icon="flag" title="Set your own pace">
        {isOnboarded
          ? 'A change applies from today. Past days keep their goal, so your streak stays.'
          : 'Pick what fits an ordinary day. Your partner sets their own.'}
      </ScreenIntro>
      <View style={styles.dailyGoal}>
        <FormTextField
          {...sharedFieldProps}
          name="daily"
          label="Daily goal"
          rules={{ onChange: (event) => deriveWeeklyGoal(event.target.value) }}
        />
        <SegmentedControl
          label="Suggestions"
          options={SUGGESTED_DAILY_GOALS}
          value={parseWholeNumber(dailyText) ?? 0}
          onChange={(goal) => {
            setGoal('daily', goal);
            deriveWeeklyGoal(String(goal));
          }}
        />
      </View>
      <FormTextField
        {...sharedFieldProps}
        name="weekly"
        label="Weekly goal"
        hint={isWeeklyDerived ? 'Follows your daily goal until you edit it.' : undefined}
        rules={{ onChange: () => setIsWeeklyDerived(false) }}
      />
      <DiscardSheet {...discardConfirmation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dailyGoal: { gap: spacing.sm, marginBottom: spacing.md },
});
