import { useIsOwner } from '../../hooks/useIsOwner';
import { OwnerOnlyState, Screen } from '../../widgets';

/** Shows `children` to the owner, and an explanation under `title` to staff. */
export const OwnerOnlyScreen = ({ title, children }) =>
  useIsOwner() ? (
    children
  ) : (
    <Screen title={title}>
      <OwnerOnlyState />
    </Screen>
  );
