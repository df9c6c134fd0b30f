/**
 * Android may destroy the app while the camera or photo library is open, and then delivers the result at the next
 * start. So the upload's target, `{ type, fields, options }` as for `uploads.add`, is stored while a picker is open.
 */
export function createFilePicker({ device, store }, uploads) {
  const { settings } = device;
  const targetKey = `innlet.pickerTarget.${store.getState().account.memberId}`;

  return {
    /** `device.pickFiles`, with the target that `recoverFiles` uses if this call never returns. */
    async pickFiles(source, types, recoveryTarget) {
      // Full storage must not keep the picker from opening.
      await settings.setItem(targetKey, JSON.stringify(recoveryTarget)).catch(() => {});
      try {
        return await device.pickFiles(source, types);
      } finally {
        settings.removeItem(targetKey).catch(() => {});
      }
    },

    /** Queues the files of a picker that was open when the app was destroyed. Returns `{ count, isDraft }`, or null. */
    async recoverFiles() {
      const target = JSON.parse(await settings.getItem(targetKey));
      if (!target) return null;
      await settings.removeItem(targetKey);
      const count = await uploads.add(
        target.type,
        target.fields,
        await device.takePendingFiles(),
        target.options,
      );
      return { count, isDraft: Boolean(target.options?.isDraft) };
    },
  };
}
