/** The admin's list of users, including disabled ones. */
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { AdminListScaffold } from '../components/AdminListScaffold';
import { UserRow } from '../components/users/UserRow';
import { searchUsers } from '../utils/search';
import { useUserList } from '../viewmodels/useAdminLists';

export function AdminUsersScreen({
  navigation,
}: StackScreenProps<'AdminUsers'>) {
  return (
    <AdminListScaffold
      section="users"
      list={useUserList()}
      searchRows={searchUsers}
      renderRow={user => (
        <UserRow
          user={user}
          onPress={() => navigation.navigate('AdminUserForm', { user })}
        />
      )}
    />
  );
}
