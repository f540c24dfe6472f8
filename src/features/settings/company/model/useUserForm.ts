import {
  newUserSchema,
  userEndpoints,
  type NewUser,
  type User,
} from '@tramo/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useApiQuery} from '@/shared/api/queryHooks';
import {createUserMessage} from '@/shared/lib/useSchemaForm';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';
import {useRecordForm, type RecordForm} from './useRecordForm';

const userValuesSchema = newUserSchema
  .partial({password: true})
  .extend({endsAtDepot: z.boolean()});

type UserBody = Omit<NewUser, 'password'> & {password?: string};

export interface UserForm extends RecordForm<
  z.input<typeof userValuesSchema>,
  UserBody
> {
  isDriver: boolean;
  isClient: boolean;
  isActive: boolean;
  isOwnAccount: boolean;
  hasNewRole: boolean;
  endsAtDepot: boolean;
  openRouteCount: number;
}

export function useUserForm(user: User | undefined): UserForm {
  const {t} = useTranslation();
  const {sessionStore} = useServices();
  const session = useSession();
  const workload = useApiQuery(
    userEndpoints.getWorkload,
    {params: {id: user?.id ?? ''}},
    {enabled: user?.role === 'driver'},
  );

  const form = useRecordForm({
    endpoints: userEndpoints,
    record: user,
    schema: userValuesSchema
      .refine(
        ({role, endsAtDepot, returnPoint}) =>
          role !== 'driver' || endsAtDepot || returnPoint !== null,
        {
          path: ['returnPoint'],
          ...createUserMessage(t('validation.required')),
        },
      )
      .refine(({role, clientId}) => role !== 'client' || Boolean(clientId), {
        path: ['clientId'],
        ...createUserMessage(t('party.chooseClient')),
      })
      .transform(({endsAtDepot, returnPoint, ...fields}): UserBody => ({
        ...fields,
        clientId: fields.role === 'client' ? fields.clientId : null,
        returnPoint: endsAtDepot ? null : returnPoint,
      })),
    defaultValues: {
      ...(user ?? {
        name: '',
        email: '',
        phone: '',
        password: '',
        role: 'driver',
        clientId: null,
        active: true,
        returnPoint: null,
      }),
      endsAtDepot: !user?.returnPoint,
    },
    onSaved(savedUser) {
      if (savedUser.id === session.user.id) {
        void sessionStore.getState().updateSession({user: savedUser});
      }
    },
  });
  const [role, isActive = true, endsAtDepot] = useWatch({
    control: form.control,
    name: ['role', 'active', 'endsAtDepot'],
  });

  return {
    ...form,
    isDriver: role === 'driver',
    isClient: role === 'client',
    isActive,
    isOwnAccount: user?.id === session.user.id,
    hasNewRole: role !== user?.role,
    endsAtDepot,
    openRouteCount: workload.data?.openRouteCount ?? 0,
  };
}
