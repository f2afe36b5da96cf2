<resources>
    <color name="workspace">#15191b</color>
</resources>
