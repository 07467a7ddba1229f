import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { DiscardGuard } from './DiscardGuard';

/** Closes a form's screen once it is saved, and until then asks before input is discarded. */
export function FormExit({
  isDirty,
  isSaved,
}: {
  isDirty: boolean;
  isSaved: boolean;
}): ReactElement {
  const navigation = useNavigation();

  // In an effect, because the guard must have been released before the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return <DiscardGuard isDirty={isDirty && !isSaved} />;
}
