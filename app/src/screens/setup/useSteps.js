import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** The position in a sequence of `stepCount` steps. Android's back button goes back one step. */
export function useSteps(stepCount) {
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return {
    stepIndex,
    isFirstStep: stepIndex === 0,
    isLastStep: stepIndex === stepCount - 1,
    goBack: () => setStepIndex(stepIndex - 1),
    goForward: () => setStepIndex(stepIndex + 1),
  };
}
