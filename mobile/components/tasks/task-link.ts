/** The record whose tasks are meant. */
export type TaskLink = {
  projectId?: string;
  addressId?: string;
  stackId?: string;
  siteId?: string;
};
