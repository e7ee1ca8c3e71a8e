import type { Profile } from "@ggr/domain/api/community";
import type { UseQueryResult } from "@tanstack/react-query";
import { api } from "../api/client";
import { refresh, usePersonalQuery } from "../api/queries";

export function useProfile(id: string): UseQueryResult<Profile> {
  return usePersonalQuery("GET /api/profiles/:id", { params: { id } });
}

export async function setFollowing(id: string, follows: boolean): Promise<void> {
  await api(follows ? "PUT /api/me/following/:id" : "DELETE /api/me/following/:id", {
    params: { id },
  });
  await refresh("GET /api/profiles/:id");
}
