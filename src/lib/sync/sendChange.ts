import type { ApiClient } from "@/lib/api/apiClient";

import type { PendingChange } from "./changes";

type PendingCreate = Extract<PendingChange, { op: "create" }>;
type PendingUpdate = Extract<PendingChange, { op: "update" }>;
type PendingDelete = Extract<PendingChange, { op: "delete" }>;

interface RequestParams {
  header: { "Idempotency-Key": string };
  path: { id: string };
}

export function sendChange(apiClient: ApiClient, change: PendingChange): Promise<unknown> {
  const params = { header: { "Idempotency-Key": change.id }, path: { id: change.recordId } };
  switch (change.op) {
    case "create":
      return sendCreate(apiClient, change, { header: params.header });
    case "update":
      return sendUpdate(apiClient, change, params);
    case "delete":
      return sendDelete(apiClient, change, params);
  }
}

function sendCreate(
  apiClient: ApiClient,
  { entity, recordId: id, payload, createdAt }: PendingCreate,
  params: Pick<RequestParams, "header">,
): Promise<unknown> {
  switch (entity) {
    case "halls":
      return apiClient.POST("/halls", { params, body: { id, ...payload } });
    case "hallClosures":
      return apiClient.POST("/hall-closures", { params, body: { id, ...payload } });
    case "clients":
      return apiClient.POST("/clients", { params, body: { id, ...payload } });
    case "bookings":
      return apiClient.POST("/bookings", { params, body: { id, createdAt, ...payload } });
    case "waitlistEntries":
      return apiClient.POST("/waitlist-entries", { params, body: { id, ...payload } });
    case "packages":
      return apiClient.POST("/packages", { params, body: { id, ...payload } });
    case "payments":
      return apiClient.POST("/payments", { params, body: { id, ...payload } });
  }
}

function sendUpdate(
  apiClient: ApiClient,
  { entity, payload: body }: PendingUpdate,
  params: RequestParams,
): Promise<unknown> {
  switch (entity) {
    case "halls":
      return apiClient.PATCH("/halls/{id}", { params, body });
    case "clients":
      return apiClient.PATCH("/clients/{id}", { params, body });
    case "bookings":
      return apiClient.PATCH("/bookings/{id}", { params, body });
    case "packages":
      return apiClient.PATCH("/packages/{id}", { params, body });
    case "payments":
      return apiClient.POST("/payments/{id}/void", { params, body });
    case "bookingMoney":
      return apiClient.PATCH("/bookings/{id}/money", { params, body });
    case "packagePrices":
      return apiClient.PUT("/packages/{id}/price", { params, body });
    case "reminderSettings":
      return apiClient.PATCH("/me/reminder-settings", { params: { header: params.header }, body });
    case "notifications":
      return apiClient.PATCH("/notifications/{id}", { params, body });
  }
}

function sendDelete(
  apiClient: ApiClient,
  { entity }: PendingDelete,
  params: RequestParams,
): Promise<unknown> {
  switch (entity) {
    case "hallClosures":
      return apiClient.DELETE("/hall-closures/{id}", { params });
    case "waitlistEntries":
      return apiClient.DELETE("/waitlist-entries/{id}", { params });
  }
}
