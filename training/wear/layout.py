"""Geometry of the wear model's input. packages/vision/src/wear/wearModel.ts declares the same contract."""

PIXELS_PER_MM = 12
# Background kept outside the card's outline.
MARGIN_PIXELS = 16
# Length of each edge, from the corner, that counts as the corner.
CORNER_ZONE_PIXELS = 48
CORNER_PATCH_PIXELS = 80
EDGE_STRIP_PIXELS = 48
EDGE_CELL_PIXELS = 8
# Distance from the outline to the first surface cell.
SURFACE_INSET_PIXELS = 6
SURFACE_CELL_PIXELS = 12
