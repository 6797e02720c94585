import { useStore } from 'zustand';
import type { ModelKind } from '../device/model-catalog';
import { findInstalledAsset } from '../models/model-assets';
import { useServices } from './useServices';

export function useIsModelInstalled(kind: ModelKind): boolean {
  return useStore(
    useServices().models.state,
    state => findInstalledAsset(state.assets, kind) !== undefined,
  );
}
