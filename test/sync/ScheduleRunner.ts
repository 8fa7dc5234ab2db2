import type { Change, PendingChange } from "@/lib/sync/changes";
import { findChangeToCorrect } from "@/lib/sync/corrections";
import { listUnsentChanges } from "@/lib/sync/queue";
import { findBookingId } from "@/lib/sync/syncStates";

import type { TestDevice } from "./TestDevice";
import { buildBookingCreate, buildBookingUpdate } from "./changes";
import { buildBookingChanges, buildEdit, createTextMarker, getSlot, listMarkers } from "./edits";
import type { EditAction, ResolutionAction, Step } from "./steps";
import type { TestBusiness } from "./testBusiness";

/** Plays a schedule on several devices, and records what their users expect to be kept. */
export class ScheduleRunner {
  /** The markers of the changes that a user has saved, and neither corrected nor discarded. */
  readonly expectedMarkers = new Set<string>();

  private readonly bookingIds: string[] = [];

  constructor(
    private readonly business: TestBusiness,
    private readonly devices: TestDevice[],
  ) {}

  async runStep({ deviceIndex, action, isConcurrent }: Step) {
    const device = this.devices[deviceIndex];
    if (!device) throw new Error(`no device has deviceIndex=${deviceIndex}`);
    if (device.isKilled) await device.startApp();
    try {
      await this.runAction(device, action);
    } catch (error) {
      // An app that is killed before a save is stored has not confirmed it to the user.
      if (!device.isKilled) throw error;
    }
    if (!isConcurrent) await device.waitUntilIdle();
  }

  /** Ends all faults, lets every device send its queue, and then restarts each from its storage. */
  async settleDevices() {
    for (const device of this.devices) {
      device.requestOutcomes = [];
      if (device.isKilled) await device.startApp();
      device.scheduleKill(Infinity);
      await device.setOnline(true);
    }
    for (const device of this.devices) await device.startApp();
  }

  private async runAction(device: TestDevice, action: Step["action"]) {
    switch (action.type) {
      case "disconnect":
      case "reconnect": {
        device.network.setOnline(action.type === "reconnect");
        return;
      }
      case "restart":
        return device.startApp();
      case "scheduleKill": {
        device.scheduleKill(action.writeCount);
        return;
      }
      case "failRequests":
        device.requestOutcomes = [...action.outcomes];
        return;
      case "retry":
      case "discard":
      case "correct":
        return this.resolveRejection(device, action);
      default:
        return this.saveEdit(device, action);
    }
  }

  private async saveEdit(device: TestDevice, action: EditAction) {
    const changes = this.buildChanges(device, action);
    await device.engine.enqueueChanges(changes);
    this.addMarkers(changes);
    for (const { entity, op, recordId } of changes) {
      if (entity === "bookings" && op === "create") this.bookingIds.push(recordId);
    }
  }

  private buildChanges(device: TestDevice, action: EditAction): Change[] {
    if (action.type === "book") return buildBookingChanges(this.business, action);
    const bookings = this.bookingIds.flatMap((id) => device.state.tables.bookings.get(id) ?? []);
    // Index 0 is the oldest booking that the device shows, and index 1 the newest.
    const booking = bookings.at(-action.bookingIndex);
    return booking ? [buildEdit(this.business, action, booking)] : [];
  }

  private async resolveRejection(device: TestDevice, action: ResolutionAction) {
    await device.waitUntilIdle();
    const rejectedChange = device.state.queue.find((change) => change.status === "rejected");
    if (!rejectedChange) return;
    if (action.type === "correct") await this.correctSlot(device, rejectedChange, action.slotIndex);
    else if (action.type === "discard") await this.discardChange(device, rejectedChange);
    else await device.engine.retryChange(rejectedChange.id);
  }

  private async correctSlot(device: TestDevice, { id }: PendingChange, slotIndex: number) {
    const { queue } = device.state;
    const change = findChangeToCorrect(queue, id);
    if (change?.entity !== "bookings") return;
    const fields = { ...getSlot(this.business, slotIndex), notes: createTextMarker() };
    const correction =
      change.op === "create"
        ? buildBookingCreate({ ...change.payload, ...fields }, change.recordId)
        : buildBookingUpdate({ ...change.payload, ...fields }, change.recordId);
    await device.engine.correctChange(id, [correction]);

    // The form's notes replace all unsent notes of this booking.
    for (const { entity, recordId, payload } of listUnsentChanges(queue)) {
      if (entity !== "bookings" || recordId !== change.recordId) continue;
      this.expectedMarkers.delete(payload.notes ?? "");
    }
    this.addMarkers([correction]);
  }

  private async discardChange(device: TestDevice, rejectedChange: PendingChange) {
    const { queue, tables } = device.state;
    const { id, entity, op, recordId } = rejectedChange;
    await device.engine.discardChange(id);

    const discardedChanges =
      entity === "bookings" && op === "create"
        ? queue.filter((change) => findBookingId(change, tables) === recordId)
        : [rejectedChange];
    const markers = discardedChanges.flatMap((change) => listMarkers(change.payload));
    for (const marker of markers) this.expectedMarkers.delete(marker);
  }

  private addMarkers(changes: Change[]) {
    const markers = changes.flatMap((change) => listMarkers(change.payload));
    for (const marker of markers) this.expectedMarkers.add(marker);
  }
}
