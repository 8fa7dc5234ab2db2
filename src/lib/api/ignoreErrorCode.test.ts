import { ApiError } from "./errors";
import { ignoreErrorCode } from "./ignoreErrorCode";

const error = new ApiError({ status: 404, code: "not_found" });

it("resolves to the result of a successful request", async () => {
  expect(await ignoreErrorCode("not_found", Promise.resolve("result"))).toBe("result");
});

it("resolves to null for the given code", async () => {
  expect(await ignoreErrorCode("not_found", Promise.reject(error))).toBeNull();
});

it("rejects for another code", async () => {
  await expect(ignoreErrorCode("forbidden", Promise.reject(error))).rejects.toBe(error);
});
