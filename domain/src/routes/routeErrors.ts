export const ROUTE_ERRORS = {
  invalid_route_state: 409,
  route_empty: 409,
  route_has_pending_stops: 409,
  no_stops_to_transfer: 409,
  invalid_transfer_target: 409,
  route_not_fully_loaded: 409,
  route_stops_changed: 409,
  shipment_not_routable: 409,
  shipment_awaits_review: 409,
  service_date_in_past: 422,
  driver_not_available: 422,
  too_many_stops: 422,
} as const;
