<!-- Written by scripts/generateIcons.ts. -->
<resources>
    <color name="accent">#1565C0</color>
    <color name="window_background">#F5F5F5</color>
    <color name="launch_background">#0D0D1A</color>
    <color name="icon_gradient_start">#6C63FF</color>
    <color name="icon_gradient_end">#3D35CC</color>
</resources>
