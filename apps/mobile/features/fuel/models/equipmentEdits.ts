import {
  buildUpdateEdit,
  type Nozzle,
  type RecordEdit,
  type Station,
  type Tank,
} from '@forecount/domain';
import type { StationEquipment } from '@forecount/offline-store';

export type Equipment = Nozzle | Tank;

export function isTank(equipment: Equipment): equipment is Tank {
  return 'capacity' in equipment;
}

export function filterActiveEquipment(
  { nozzles, tanks }: StationEquipment,
  productId: string,
): StationEquipment {
  function isActive(equipment: Equipment): boolean {
    return equipment.productId === productId && !equipment.archived;
  }
  return { nozzles: nozzles.filter(isActive), tanks: tanks.filter(isActive) };
}

export function buildEquipmentArchiveEdit(
  { currency }: Station,
  equipment: Equipment,
  archived: boolean,
): RecordEdit {
  const entity = isTank(equipment) ? 'tank' : 'nozzle';
  return buildUpdateEdit(entity, equipment, { archived }, currency);
}
