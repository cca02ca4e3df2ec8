import type {User} from '@gallihaat/models/user';
import {Screen} from '../../components/Screen';

export function ProfileSetupScreen({user}: {user: User}): React.JSX.Element {
  return <Screen title={user.phone} />;
}
