import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fillPath } from '@shopbell/shared/api/endpoint';
import { mediaApi } from '@shopbell/shared/api/media';
import { SkinInput, skinsApi, type SkinSettings } from '@shopbell/shared/api/skins';
import { standardColors } from '@shopbell/shared/skins/colors';
import { presentSkin } from '@shopbell/shared/skins/present-skin';
import { serverUrl } from '../../config';
import { useAction } from '../api/useAction';
import { endpointQuery } from '../api/useEndpoint';
import { useForm } from '../api/useForm';
import { useOnChange } from '../useOnChange';

const typedFields = ['subtitle', 'notices', 'links'] as const;

const imageUrl = (imageId: string) => serverUrl + fillPath(mediaApi.read.path, { imageId }).url;

const startingSkin = ({ own, inherited }: SkinSettings): SkinInput =>
  own ?? { ...new SkinInput(), colors: inherited?.colors ?? standardColors };

export function useSkinForm(settings: SkinSettings) {
  const { t } = useTranslation();
  const cache = useQueryClient();
  const [makingOwn, setMakingOwn] = useState(false);
  const remember = (latest: SkinSettings) =>
    cache.setQueryData(endpointQuery(skinsApi.settings, {}).queryKey, latest);

  const save = useAction(skinsApi.save, { doneMessage: t('skins.saved'), onSuccess: remember });
  const form = useForm({
    shape: SkinInput,
    initialValues: startingSkin(settings),
    submit: save.perform,
  });
  const revert = useAction(skinsApi.revert, {
    doneMessage: t('skins.revert.done'),
    onSuccess(latest) {
      remember(latest);
      form.reset(startingSkin(latest));
      setMakingOwn(false);
    },
  });

  // The form may have started from a cached skin that a colleague has since changed.
  useOnChange(settings, () => form.changed || form.reset(startingSkin(settings)));

  // A refused field can be far from the button, so the button says so too.
  const fieldRefused = typedFields.some(name => form.field(name).error);
  const failure = fieldRefused
    ? t('skins.checkFields')
    : (form.field('colors').error ?? form.failure);

  return {
    form: { ...form, failure },
    revert,
    preview: presentSkin(form.values, settings.agencyName, imageUrl),
    /** An ancestor's skin, shown in place of the form until the agency starts its own. */
    borrowed: settings.own || makingOwn ? null : settings.inherited,
    startOwn: () => setMakingOwn(true),
  };
}

export type SkinForm = ReturnType<typeof useSkinForm>['form'];
