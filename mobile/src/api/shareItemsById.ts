import { replaceEqualDeep } from '@tanstack/react-query';

function isItemList(data: unknown): data is { id: unknown }[] {
  return (
    Array.isArray(data) &&
    data.every(
      item => typeof item === 'object' && item !== null && 'id' in item,
    )
  );
}

/** Structural sharing that matches a list's items by id, not by index, so that a row that only moved does not render again. */
export function shareItemsById(oldData: unknown, newData: unknown): unknown {
  if (!isItemList(oldData) || !isItemList(newData)) {
    return replaceEqualDeep(oldData, newData);
  }
  const oldItemById = new Map(oldData.map(item => [item.id, item]));
  const items = newData.map(item =>
    replaceEqualDeep(oldItemById.get(item.id), item),
  );
  const isUnchanged =
    items.length === oldData.length &&
    items.every((item, index) => item === oldData[index]);
  return isUnchanged ? oldData : items;
}
