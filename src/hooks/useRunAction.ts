import { useShowToast } from '../components/ui/Toast';
import { useErrorMessages } from './useErrorMessages';

/** Runs `action` and toasts `successMessage` or the error. Resolves to whether it succeeded. */
type RunAction = (action: () => Promise<unknown>, successMessage?: string) => Promise<boolean>;

export function useRunAction(): RunAction {
  const showToast = useShowToast();
  const { describeError } = useErrorMessages();
  return async (action, successMessage) => {
    try {
      await action();
      if (successMessage) showToast(successMessage);
      return true;
    } catch (error) {
      showToast(describeError(error), 'danger');
      return false;
    }
  };
}
