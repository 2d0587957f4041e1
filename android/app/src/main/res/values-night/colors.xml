<!-- Written by scripts/generateIcons.ts. -->
<resources>
    <color name="accent">#42A5F5</color>
    <color name="window_background">#121212</color>
</resources>
