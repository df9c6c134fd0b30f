import { useSelector } from 'react-redux';
import Missing from '@/components/navigation/Missing';
import TaskForm from '@/components/tasks/TaskForm';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';

/**
 * Edits the task `id`, or adds one prefilled from `apartmentId`, `bookingId`, `type`, `date`, `title` and
 * `instructions`. With `issueTaskId` the new task is prefilled from that task's issue, and closes it.
 */
export default function TaskFormScreen({ navigation, route }) {
  const { id, issueTaskId, ...prefill } = route.params ?? {};
  const task = useRecord('tasks', id);
  const issueTask = useRecord('tasks', issueTaskId);
  const apartments = useSelector(selectApartmentsByName).filter(
    (apartment) => !apartment.archived || apartment.id === (task ?? issueTask ?? prefill).apartmentId,
  );

  if (id && !task) return <Missing title={t('Edit task')} />;
  if (apartments.length > 0) {
    return <TaskForm key={id} task={task} issueTask={issueTask} prefill={prefill} apartments={apartments} />;
  }
  return (
    <Screen header={<Header title={t('New task')} onBack={navigation.goBack} />}>
      <EmptyState
        icon="home-outline"
        title={t('First, an apartment')}
        body={t('A task belongs to an apartment. Its name is enough to start.')}
        action={{
          label: t('Add apartment'),
          icon: 'add',
          onPress: () => navigation.navigate('apartment-form'),
        }}
      />
    </Screen>
  );
}
