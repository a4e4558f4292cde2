import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

/** The submitted name is trimmed and not empty. */
export function useSessionNameForm(initialName: string): UseFormReturn<{ name: string }> {
  const { t } = useTranslation();
  return useForm({
    defaultValues: { name: initialName },
    resolver: yupResolver(object({ name: string().trim().required(t('sessions.name.required')) })),
  });
}
