<resources>
    <color name="app_background">#16110D</color>
    <color name="app_primary">#F2A45E</color>
</resources>
