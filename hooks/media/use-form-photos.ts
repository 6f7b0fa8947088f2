import { NavigationRouteContext } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import type { StagedPhoto } from '@/domain/media/staged-photos';
import { arrivalsOf, collectPhotos } from '@/services/media/intake';
import { unstage } from '@/services/media/staging';
import { usePhotoPicker } from './use-photo-picker';

export interface FormPhotos {
  value: StagedPhoto[];
  onChange(value: StagedPhoto[]): void;
}

/** Photos for a form. They pass through a draft of their own, so they reach it even if it was closed meanwhile. */
export function useFormPhotos({ value, onChange }: FormPhotos, max: number) {
  const workspace = useWorkspace();
  const route = useContext(NavigationRouteContext);
  // An incident has one draft whatever its type, and its photos must find that draft.
  const { typeId: _, ...ids }: Record<string, unknown> = { ...route?.params };
  const draftKey = ['photos', route?.name, ...Object.values(ids).filter(Boolean)].join('/');
  const arrivals = useStore(arrivalsOf(workspace));

  const collect = useEffectEvent(() => {
    const arrived = collectPhotos(workspace, draftKey);
    if (arrived.length > 0) onChange(uniqBy([...value, ...arrived], ({ key }) => key).slice(-max));
  });
  useEffect(() => {
    // A form starts to keep its draft just after its fields have mounted.
    const timer = setTimeout(() => collect());
    return () => clearTimeout(timer);
  }, [arrivals]);

  return {
    picker: usePhotoPicker({ draftKey }, max - value.length),
    remove(key: string) {
      onChange(value.filter((photo) => photo.key !== key));
      void unstage(workspace, key);
    },
  };
}
