import { MAX_UPLOAD_BYTES } from "@/constants/limits";
import type { PickedFile } from "@/services/types";

import { ApiError } from "./errors";

interface UploadOptions {
  body: { file: string };
  bodySerializer: () => FormData;
}

/** Builds the request options that send `file` as the multipart field "file". */
export function buildUploadOptions(file: PickedFile): UploadOptions {
  if (file.content.size > MAX_UPLOAD_BYTES) {
    throw new ApiError({ status: 413, code: "payload_too_large" });
  }
  const formData = new FormData();
  formData.append("file", file.content, file.name);
  // The generated types describe a binary field as a string; only the serializer's result is sent.
  return { body: { file: file.name }, bodySerializer: () => formData };
}
