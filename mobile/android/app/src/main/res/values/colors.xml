<resources>
    <color name="app_background">#F7EFE3</color>
    <color name="app_primary">#A8451A</color>
    <color name="launcher_background">#A8451A</color>
    <color name="launcher_foreground">#F7EFE3</color>
</resources>
