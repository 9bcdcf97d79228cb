import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { Plan } from '@/core/billing/service';
import { Icon, makeStyles, radius, space, Text, Touchable } from '@/ui/design';

const NAMES = { month: 'Monthly', year: 'Yearly' };

interface PlanChoiceProps {
  plans: Plan[];
  chosenId: string | undefined;
  onChoose(id: string): void;
}

export function PlanChoice({ plans, chosenId, onChoose }: PlanChoiceProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map(({ id, period, price }) => {
        const isChosen = id === chosenId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isChosen}
            feedback={isChosen ? 'fade' : 'tint'}
            onPress={() => onChoose(id)}
            style={[styles.plan, isChosen && styles.chosen]}
          >
            <Icon icon={isChosen ? CircleCheck : Circle} color={isChosen ? 'pen' : 'inkSoft'} />
            <Text variant="label" style={styles.name}>
              {NAMES[period]}
            </Text>
            <Text tabular>{`${price} a ${period}`}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plans: { gap: space.sm },
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.pen, backgroundColor: colors.penWash },
  name: { flexGrow: 1 },
}));
