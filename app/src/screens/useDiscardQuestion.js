import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

/** Holds back a move away from the screen while `DiscardDialog` asks. Gives the function that asks, and the dialog's props. */
export function useDiscardQuestion() {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );
  const onStay = () => setLeaving(null);
  const onDiscard = () => {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  };
  return /** @type {const} */ ([setLeaving, { visible: leaving !== null, onDiscard, onStay }]);
}
